<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path android:fillColor="@color/colorPrimary" android:pathData="M24,2a22,22 0,1 0,0 44a22,22 0,1 0,0 -44z" />
  <group android:translateX="12" android:translateY="12">
    <path
      android:pathData="M5,3h14v18l-3.5,-2l-3.5,2l-3.5,-2l-3.5,2zM9,8h6M9,12h6"
      android:strokeColor="@android:color/white"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="2" />
  </group>
</vector>
