<resources>
    <string name="playback_channel_name">Parole pendant les appels</string>
    <string name="playback_notification_title">Sayline a rejoint votre appel</string>
    <string name="playback_notification_text">Appuyez pour écrire votre prochaine phrase.</string>
</resources>
