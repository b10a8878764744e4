<?xml version="1.0" encoding="utf-8"?>
<!--
  Android 12 and later. Whatever is not included, such as tiles/, is excluded. Photos stay out of
  the cloud backup, because Android backs up nothing of an app that exceeds 25 MB.
-->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="." />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="." />
        <include domain="file" path="photos" />
    </device-transfer>
</data-extraction-rules>
