<resources>
    <color name="window_background">#F6F8F7</color>
    <color name="accent">#047857</color>
    <color name="ic_launcher_background">#047857</color>
</resources>
