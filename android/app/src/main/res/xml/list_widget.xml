<!-- The app redraws the widget on each change, so it has no update period. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:configure="app.punnet.widget.WidgetConfigurationActivity"
    android:description="@string/widget_description"
    android:initialLayout="@layout/rn_widget"
    android:minHeight="180dp"
    android:minWidth="140dp"
    android:previewLayout="@layout/list_widget_preview"
    android:resizeMode="horizontal|vertical"
    android:targetCellHeight="2"
    android:targetCellWidth="2"
    android:updatePeriodMillis="0"
    android:widgetCategory="home_screen"
    android:widgetFeatures="reconfigurable" />
