<!-- Written by `npm run brand`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="150"
    android:viewportHeight="150">
    <group android:translateX="25" android:translateY="25">
        <path
            android:pathData="M28 56L67 42A21 21 0 1 0 47.6 70.9H59"
            android:strokeColor="#06302C"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="9" />
        <path
            android:pathData="M73 70.9h0.01"
            android:strokeColor="#006B6B"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="11.5" />
    </group>
</vector>
