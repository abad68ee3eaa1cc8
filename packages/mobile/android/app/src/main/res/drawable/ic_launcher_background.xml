<!-- Written by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M0 0H108V108H0Z"
        android:fillColor="#0761E0" />
    <path
        android:pathData="M41 0V108M65 0V108M0 58H108"
        android:strokeColor="#2878EA"
        android:strokeWidth="6"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
