<resources>
    <string name="app_name">Lopin</string>
</resources>
