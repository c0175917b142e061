<resources>
    <string name="app_name">Baretake</string>
</resources>
