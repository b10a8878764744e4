<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M38.5,72.2 L34.5,70 M30,67.5 L26,65.3 M69.5,72.2 L73.5,70 M78,67.5 L82,65.3"
        android:strokeColor="#000000"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2.2" />
    <path
        android:fillColor="#000000"
        android:pathData="M44.4,44.2 L54,49.5 L54,82 L42,75.4 Z" />
    <path
        android:fillColor="#000000"
        android:pathData="M54,49.5 L63.6,44.2 L66,75.4 L54,82 Z" />
    <path
        android:fillColor="#000000"
        android:pathData="M54,28.8 L62.8,33.6 L54,38.4 L45.2,33.6 Z" />
    <path
        android:fillColor="#000000"
        android:pathData="M45,35.6 L54,40.5 L63,35.6 L63.5,42.1 L54,47.4 L44.5,42.1 Z" />
</vector>
