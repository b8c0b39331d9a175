<resources>
    <string name="app_name">TransitCard</string>
</resources>
