<resources>
    <color name="window_background">#0B110D</color>
    <color name="accent">#34D399</color>
</resources>
