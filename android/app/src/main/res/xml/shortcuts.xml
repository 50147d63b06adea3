<!-- Each of these opens a link that only fills a list's field. See src/navigation/appLinks.ts. -->
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <capability android:name="actions.intent.UPDATE_ITEM_LIST">
        <intent android:action="android.intent.action.VIEW">
            <url-template android:value="punnet://add{?text,list}" />
            <parameter android:name="itemList.itemListElement.name" android:key="text" />
            <parameter android:name="itemList.name" android:key="list" />
        </intent>
    </capability>

    <shortcut
        android:icon="@mipmap/ic_launcher"
        android:shortcutId="addItem"
        android:shortcutShortLabel="@string/shortcut_add_item">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="punnet://add"
            android:targetClass="app.punnet.MainActivity"
            android:targetPackage="app.punnet" />
    </shortcut>
</shortcuts>
