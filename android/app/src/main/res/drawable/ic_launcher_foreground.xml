<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="200"
    android:viewportHeight="200">
    <!-- Centers the 120-unit logo inside the safe zone of an adaptive icon. -->
    <group android:translateX="40" android:translateY="40">
        <path android:pathData="M26,99 L60,75 L94,99" android:strokeColor="#D1A14E" android:strokeLineCap="round" android:strokeLineJoin="round" android:strokeWidth="8" />
        <path android:fillColor="#4FB8AE" android:pathData="M49,58 L15,35 L20,28 L55,47 Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M42,49 Q60,47 66,33 A12,12 0 0 1 89,37 Q89,68 62,68 Q48,67 42,49 Z" />
        <path android:fillColor="#1F4F8F" android:pathData="M46,50 Q62,49 72,43 Q75,60 59,60 Q51,59 46,50 Z" />
        <path android:fillColor="#D1A14E" android:pathData="M88,32 L99,37 L88,41 Z" />
        <path android:fillColor="#122A47" android:pathData="M77.6,35 a2.4,2.4 0 1 0 4.8,0 a2.4,2.4 0 1 0 -4.8,0 Z" />
    </group>
</vector>
