<!-- Written by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="72dp"
    android:height="72dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="-18" android:translateY="-18">
    <clip-path android:pathData="M34 18h40a16 16 0 0 1 16 16v40a16 16 0 0 1 -16 16h-40a16 16 0 0 1 -16 -16v-40a16 16 0 0 1 16 -16Z" />
    <path
        android:pathData="M0 0H108V108H0Z"
        android:fillColor="#0761E0" />
    <path
        android:pathData="M41 0V108M65 0V108M0 58H108"
        android:strokeColor="#2878EA"
        android:strokeWidth="6"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
    <path
        android:pathData="M41 68.5V66a8 8 0 0 1 8-8H57a8 8 0 0 0 8-8V44"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="6"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
    <path
        android:pathData="M36 75a5 5 0 1 0 10 0a5 5 0 1 0-10 0Z"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="4.5"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
    <path
        android:pathData="M65 27L73.5 45L65 41L56.5 45Z"
        android:fillColor="#FFFFFF"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="3"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
    </group>
</vector>
