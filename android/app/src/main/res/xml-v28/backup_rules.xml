<!-- Android 9 to 11. See xml/data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="database" path="library.db" />
    <include domain="database" path="library.db-journal" />
    <include domain="database" path="library.db-wal" />
    <include domain="database" path="async-storage" />
    <include domain="file" path="audio" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
