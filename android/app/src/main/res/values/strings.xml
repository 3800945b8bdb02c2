<resources>
    <string name="app_name">Levelpeg</string>
</resources>
