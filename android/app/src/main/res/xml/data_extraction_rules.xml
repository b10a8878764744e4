<?xml version="1.0" encoding="utf-8"?>
<!--
  Nothing is backed up or transferred: tiles/, photos and records are all in the "file" domain.
  From Android 12, allowBackup="false" alone still permits device transfer. See docs/privacy.md.
-->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
