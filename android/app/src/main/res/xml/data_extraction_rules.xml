<!-- Android 12 on. Only what is listed is copied, so safety copies stay out. -->
<data-extraction-rules>
    <cloud-backup disableIfNoEncryptionCapabilities="true">
        <include domain="file" path="levelpeg.db" />
        <include domain="file" path="levelpeg.db-journal" />
        <include domain="file" path="async-storage" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="levelpeg.db" />
        <include domain="file" path="levelpeg.db-journal" />
        <include domain="file" path="async-storage" />
    </device-transfer>
</data-extraction-rules>
