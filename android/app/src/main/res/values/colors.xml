<resources>
    <color name="background">#FAFBFC</color>
    <color name="accent">#2563EB</color>
    <color name="ic_launcher_background">#2563EB</color>
</resources>
