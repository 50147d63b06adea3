<resources>
    <color name="punnet_background">#FAF7F0</color>
    <color name="punnet_surface">#FFFFFF</color>
    <color name="punnet_text_primary">#18211B</color>
    <color name="punnet_text_secondary">#5B645C</color>
    <color name="punnet_primary">#1F6B45</color>
    <color name="ic_launcher_background">#1F6B45</color>
</resources>
