<resources>
    <color name="brand">#5FD0C8</color>
    <color name="canvas">#0E1514</color>
</resources>
