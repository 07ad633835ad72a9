<resources>
    <color name="app_background">#131210</color>
    <color name="app_accent">#E8B54A</color>
    <bool name="is_light_theme">false</bool>
</resources>
