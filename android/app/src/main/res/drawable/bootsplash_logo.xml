<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group android:translateX="96" android:translateY="96">
        <path
            android:fillColor="@color/brand"
            android:pathData="M22 0h52a22 22 0 0 1 22 22v52a22 22 0 0 1 -22 22H22A22 22 0 0 1 0 74V22A22 22 0 0 1 22 0Z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M31 22h34a14 14 0 0 1 14 14v17a14 14 0 0 1 -14 14H44L31.3 77.2A2 2 0 0 1 28 75.6v-8.9A14 14 0 0 1 17 53V36a14 14 0 0 1 14 -14Z M28.5 31.25h9a2.25 2.25 0 0 1 0 4.5h-2.25v17.5h2.25a2.25 2.25 0 0 1 0 4.5h-9a2.25 2.25 0 0 1 0 -4.5h2.25v-17.5h-2.25a2.25 2.25 0 0 1 0 -4.5Z M44.75 41a2.25 2.25 0 0 1 4.5 0v7a2.25 2.25 0 0 1 -4.5 0Z M54.25 34.5a2.25 2.25 0 0 1 4.5 0v20a2.25 2.25 0 0 1 -4.5 0Z M63.75 39.5a2.25 2.25 0 0 1 4.5 0v10a2.25 2.25 0 0 1 -4.5 0Z" />
    </group>
</vector>
