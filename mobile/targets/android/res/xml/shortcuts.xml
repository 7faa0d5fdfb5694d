<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <shortcut
    android:icon="@drawable/shortcut_add_item"
    android:shortcutId="add-item"
    android:shortcutShortLabel="@string/shortcut_add_item">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="twofold://open/add-item"
      android:targetClass="app.twofold.system.ShortcutActivity"
      android:targetPackage="${applicationId}" />
  </shortcut>
  <shortcut
    android:icon="@drawable/shortcut_tasks"
    android:shortcutId="tasks"
    android:shortcutShortLabel="@string/shortcut_tasks">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="twofold://open/tasks"
      android:targetClass="app.twofold.system.ShortcutActivity"
      android:targetPackage="${applicationId}" />
  </shortcut>
  <shortcut
    android:icon="@drawable/shortcut_add_expense"
    android:shortcutId="add-expense"
    android:shortcutShortLabel="@string/shortcut_add_expense">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="twofold://open/add-expense"
      android:targetClass="app.twofold.system.ShortcutActivity"
      android:targetPackage="${applicationId}" />
  </shortcut>
  <shortcut
    android:icon="@drawable/shortcut_loyalty_cards"
    android:shortcutId="loyalty-cards"
    android:shortcutShortLabel="@string/shortcut_loyalty_cards">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="twofold://open/loyalty-cards"
      android:targetClass="app.twofold.system.ShortcutActivity"
      android:targetPackage="${applicationId}" />
  </shortcut>
  <capability android:name="actions.intent.UPDATE_ITEM_LIST">
    <intent
      android:action="android.intent.action.VIEW"
      android:targetClass="app.twofold.system.VoiceActivity"
      android:targetPackage="${applicationId}">
      <parameter
        android:name="itemList.itemListElement.name"
        android:key="itemName" />
    </intent>
  </capability>
</shortcuts>
