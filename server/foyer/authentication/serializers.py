from typing import Any

from rest_framework import serializers

from foyer.accounts.models import DISPLAY_NAME_MAX_LENGTH


class SignInStartSerializer(serializers.Serializer):
    email = serializers.EmailField(required=False, max_length=254)
    inviteCode = serializers.CharField(source="invite_code", required=False, max_length=64)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if len(attrs) != 1:
            raise serializers.ValidationError("Send exactly one of email and inviteCode.")
        return attrs


class SignInVerifySerializer(serializers.Serializer):
    signInId = serializers.UUIDField(source="sign_in_id")
    code = serializers.CharField(max_length=32)
    shouldAcceptInvitation = serializers.BooleanField(
        source="should_accept_invitation",
        required=False,
        help_text="False leaves every invitation pending, for a sign-in that may yet be refused.",
    )
    retryKey = serializers.UUIDField(
        source="retry_key",
        required=False,
        help_text="A random secret of the device. With it, a repeat within 10 minutes succeeds.",
    )


class InviteCodeSerializer(serializers.Serializer):
    inviteCode = serializers.CharField(source="invite_code", max_length=64)


class RefreshTokenSerializer(serializers.Serializer):
    refreshToken = serializers.CharField(source="refresh_token", max_length=1024)


class ProfileSerializer(serializers.Serializer):
    displayName = serializers.CharField(source="display_name", max_length=DISPLAY_NAME_MAX_LENGTH)
