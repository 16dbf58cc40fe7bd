<!-- Written by scripts/drawIcons.js from assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:rotation="45">
        <path
            android:fillAlpha="0.22"
            android:fillColor="#ffffff"
            android:pathData="M51,45 L20,-24 H88 L57,45 Z" />
        <path
            android:fillAlpha="0.32"
            android:fillColor="#ffffff"
            android:pathData="M51,45 L39.9,20.3 A34.4,34.4 0 0 1 68.1,20.3 L57,45 Z" />
        <path
            android:fillAlpha="0.6"
            android:fillColor="#ffffff"
            android:pathData="M51,45 L45.4,32.5 A21,21 0 0 1 62.6,32.5 L57,45 Z" />
        <path
            android:fillAlpha="1"
            android:fillColor="#ffffff"
            android:pathData="M51,46.6 H57 L58.6,53 H49.4 Z" />
        <path
            android:fillAlpha="1"
            android:fillColor="#ffffff"
            android:pathData="M49.4,54.2 H58.6 V79.5 Q58.6,81.5 56.6,81.5 H51.4 Q49.4,81.5 49.4,79.5 Z" />
        <path
            android:fillAlpha="1"
            android:fillColor="#ffffff"
            android:pathData="M58,77 H60 V66 A1.1,1.1 0 0 1 62.2,66 V77 Q62.2,79.2 60,79.2 H58 Z" />
        <path
            android:fillAlpha="1"
            android:fillColor="#ffffff"
            android:pathData="M51.6,82.6 H56.4 V85 Q56.4,86.4 55,86.4 H53 Q51.6,86.4 51.6,85 Z" />
    </group>
</vector>
