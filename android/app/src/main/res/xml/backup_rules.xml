<?xml version="1.0" encoding="utf-8"?>
<!-- Android 7 and 8, which have no separate rules for device transfer. -->
<full-backup-content>
    <include domain="database" path="." />
</full-backup-content>
