<resources>
    <color name="screen_background">#0B1320</color>
</resources>
