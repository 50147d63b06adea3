<resources>
    <color name="punnet_background">#111512</color>
    <color name="punnet_surface">#1B211D</color>
    <color name="punnet_text_primary">#F1F3EC</color>
    <color name="punnet_text_secondary">#A9B2A8</color>
    <color name="punnet_primary">#7CD2A0</color>
</resources>
