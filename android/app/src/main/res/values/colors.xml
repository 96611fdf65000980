<resources>
    <color name="brand_navy">#122A47</color>
    <color name="screen_background">#F7F7FA</color>
</resources>
