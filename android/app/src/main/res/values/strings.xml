<resources>
    <string name="app_name">Penlight</string>
</resources>
