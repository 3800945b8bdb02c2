<resources>
    <color name="background">#0F172A</color>
    <color name="accent">#60A5FA</color>
</resources>
