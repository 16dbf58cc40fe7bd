<!-- The status bar keeps only an icon's outline, so this is a bolder penlight than the launcher's. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group android:pivotX="12" android:pivotY="12" android:rotation="45">
        <path
            android:fillAlpha="0.6"
            android:fillColor="#ffffff"
            android:pathData="M10.5,7 L7.8,1.5 A9,9 0 0 1 16.2,1.5 L13.5,7 Z" />
        <path
            android:fillColor="#ffffff"
            android:pathData="M10.5,8 H13.5 L14.4,11 H9.6 Z M9.6,12 H14.4 V22 H13.2 V24 H10.8 V22 H9.6 Z" />
    </group>
</vector>
