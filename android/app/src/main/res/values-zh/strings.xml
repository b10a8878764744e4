<resources>
    <string name="app_name">界桩</string>
</resources>
