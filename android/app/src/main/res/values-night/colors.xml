<resources>
    <color name="accent">#93A3FF</color>
    <color name="window_background">#0E111A</color>
</resources>
