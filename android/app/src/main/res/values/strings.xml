<resources>
    <string name="app_name">Cornerpost</string>
</resources>
