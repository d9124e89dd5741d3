<resources>
    <color name="accent">#3A50DE</color>
    <color name="brand">#3A50DE</color>
    <color name="window_background">#FFFFFF</color>
</resources>
