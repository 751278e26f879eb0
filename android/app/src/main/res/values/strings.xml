<resources>
    <string name="app_name" translatable="false">Peekmark</string>
    <string name="toggle_label">Show or hide Peekmark</string>
    <string name="toggle_widget_description">Your pages, one tap away</string>
</resources>
