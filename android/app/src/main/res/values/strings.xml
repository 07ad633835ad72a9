<resources>
    <string name="app_name">Last Pin</string>
</resources>
