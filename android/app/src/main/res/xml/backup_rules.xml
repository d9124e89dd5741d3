<!-- Android 7 and 8. See data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="database" path="library.db" />
    <include domain="database" path="library.db-journal" />
    <include domain="database" path="library.db-wal" />
    <include domain="database" path="async-storage" />
</full-backup-content>
