<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="120"
    android:viewportHeight="120">
    <path android:pathData="M26,99 L60,75 L94,99" android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeLineJoin="round" android:strokeWidth="8" />
    <path android:fillColor="#FFFFFF" android:pathData="M49,58 L15,35 L20,28 L55,47 Z" />
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M42,49 Q60,47 66,33 A12,12 0 0 1 89,37 Q89,68 62,68 Q48,67 42,49 Z M77.6,35 a2.4,2.4 0 1 0 4.8,0 a2.4,2.4 0 1 0 -4.8,0 Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M88,32 L99,37 L88,41 Z" />
</vector>
