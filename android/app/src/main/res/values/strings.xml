<resources>
    <string name="app_name" translatable="false">Sayline</string>
    <string name="playback_channel_name">Speech during calls</string>
    <string name="playback_notification_title">Sayline has joined your call</string>
    <string name="playback_notification_text">Tap to type your next line.</string>
</resources>
