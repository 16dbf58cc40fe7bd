<resources>
    <color name="accent">#66d4d3</color>
    <color name="ground">#0e1514</color>
    <bool name="ground_is_light">false</bool>
</resources>
