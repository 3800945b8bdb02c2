<!-- Android 9 to 11. Only what is listed is copied, so safety copies stay out. -->
<full-backup-content>
    <include domain="file" path="levelpeg.db" requireFlags="clientSideEncryption" />
    <include domain="file" path="levelpeg.db-journal" requireFlags="clientSideEncryption" />
    <include domain="file" path="async-storage" requireFlags="clientSideEncryption" />
    <include domain="file" path="levelpeg.db" requireFlags="deviceToDeviceTransfer" />
    <include domain="file" path="levelpeg.db-journal" requireFlags="deviceToDeviceTransfer" />
    <include domain="file" path="async-storage" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
