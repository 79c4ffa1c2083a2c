import base64

from foyer.tenants.master_key import build_master_cipher

# Encodes to "+" and "/" in the standard alphabet.
KEY_BYTES = b"\xfb\xff" * 16


def test_both_base64_alphabets_give_same_key():
    standard_cipher = build_master_cipher([base64.b64encode(KEY_BYTES).decode()])
    url_safe_cipher = build_master_cipher([base64.urlsafe_b64encode(KEY_BYTES).decode()])

    assert standard_cipher.decrypt(url_safe_cipher.encrypt(b"data key")) == b"data key"
