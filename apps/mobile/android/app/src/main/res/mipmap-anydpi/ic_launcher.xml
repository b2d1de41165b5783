<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp" android:height="48dp" android:viewportWidth="38" android:viewportHeight="38">
    <path android:fillColor="#00b8b0" android:pathData="M3,3h10v21h-10z" />
    <path android:fillColor="#fac52d" android:pathData="M3,25h10v10h-10z" />
    <path android:fillColor="#e54459" android:pathData="M14,3h10v10h-10z" />
    <path android:fillColor="#1d99e9" android:pathData="M14,14h10v21h-10z" />
    <path android:fillColor="#f58d3d" android:pathData="M25,3h10v10h-10z" />
    <path android:fillColor="#a6d930" android:pathData="M25,14h10v10h-10z" />
    <path android:fillColor="#00b8b0" android:pathData="M25,25h10v10h-10z" />
</vector>
