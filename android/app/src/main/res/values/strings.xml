<resources>
    <string name="app_name">Rivelac</string>
</resources>
