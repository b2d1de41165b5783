<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="80" android:viewportHeight="80">
    <path android:fillColor="#00b8b0" android:pathData="M24,24h10v21h-10z" />
    <path android:fillColor="#fac52d" android:pathData="M24,46h10v10h-10z" />
    <path android:fillColor="#e54459" android:pathData="M35,24h10v10h-10z" />
    <path android:fillColor="#1d99e9" android:pathData="M35,35h10v21h-10z" />
    <path android:fillColor="#f58d3d" android:pathData="M46,24h10v10h-10z" />
    <path android:fillColor="#a6d930" android:pathData="M46,35h10v10h-10z" />
    <path android:fillColor="#00b8b0" android:pathData="M46,46h10v10h-10z" />
</vector>
