<!--
  Android 12 and later. Only the listed paths leave the device, which excludes history.db and the
  install id. Audio stays out of cloud backup: above 25 MB, Android skips the app's whole backup.
-->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="library.db" />
        <include domain="database" path="library.db-journal" />
        <include domain="database" path="library.db-wal" />
        <include domain="database" path="async-storage" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="library.db" />
        <include domain="database" path="library.db-journal" />
        <include domain="database" path="library.db-wal" />
        <include domain="database" path="async-storage" />
        <include domain="file" path="audio" />
    </device-transfer>
</data-extraction-rules>
