"""What a guardian can do with the data of a dependant who has no sign-in."""
