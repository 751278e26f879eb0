<resources>
    <string name="app_name">Peekmark</string>
</resources>
