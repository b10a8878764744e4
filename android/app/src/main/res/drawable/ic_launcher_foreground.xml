<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FF7F50"
        android:pathData="M54,82 L23,65 L54,48 L85,65 Z" />
    <path
        android:pathData="M38.5,72.2 L34.5,70 M30,67.5 L26,65.3 M69.5,72.2 L73.5,70 M78,67.5 L82,65.3"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2.2" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M44.4,44.2 L54,49.5 L54,82 L42,75.4 Z" />
    <path
        android:fillColor="#FFE0D3"
        android:pathData="M54,49.5 L63.6,44.2 L66,75.4 L54,82 Z" />
    <path
        android:fillColor="#222222"
        android:pathData="M45.2,33.6 L54,38.4 L62.8,33.6 L63.6,44.2 L54,49.5 L44.4,44.2 Z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M54,28.8 L62.8,33.6 L54,38.4 L45.2,33.6 Z" />
</vector>
