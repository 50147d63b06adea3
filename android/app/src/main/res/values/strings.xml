<resources>
    <string name="app_name">Punnet</string>
    <string name="shortcut_add_item">Add item</string>
    <string name="widget_label">Shopping list</string>
    <string name="widget_description">See what’s left to buy.</string>
    <string name="widget_preview_title">Weekly shop</string>
    <string name="widget_preview_headline">5 left</string>
    <string name="widget_preview_items">Bananas\nSourdough\n2 l milk\nEggs\nCoffee</string>
</resources>
