<resources>
    <color name="app_background">#F7F5F0</color>
    <color name="app_accent">#8A5A00</color>
    <bool name="is_light_theme">true</bool>
</resources>
