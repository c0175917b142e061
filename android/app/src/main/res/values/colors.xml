<resources>
    <color name="brand">#0A6B6B</color>
    <color name="canvas">#FFFFFF</color>
    <color name="logo_background">#0A6B6B</color>
</resources>
