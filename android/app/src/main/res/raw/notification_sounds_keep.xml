<?xml version="1.0" encoding="utf-8"?>
<!-- notifee resolves these by name at run time. Metro generates its own raw/keep.xml, so this file name differs. -->
<resources xmlns:tools="http://schemas.android.com/tools"
  tools:keep="@raw/chime,@raw/adhan_*,@drawable/ic_notification" />
