<resources>
    <color name="teal">#00696b</color>
    <color name="accent">@color/teal</color>
    <color name="ground">#ffffff</color>
    <bool name="ground_is_light">true</bool>
</resources>
