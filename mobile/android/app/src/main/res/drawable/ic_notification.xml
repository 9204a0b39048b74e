<!-- Written by `npm run brand`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <group android:translateX="-18" android:translateY="-18">
        <path
            android:pathData="M28 56L67 42A21 21 0 1 0 47.6 70.9H59"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="9" />
        <path
            android:pathData="M73 70.9h0.01"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="11.5" />
    </group>
</vector>
