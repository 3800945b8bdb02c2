<!-- Before Android 9 a backup cannot be end-to-end encrypted, so nothing goes into one. -->
<full-backup-content>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
</full-backup-content>
